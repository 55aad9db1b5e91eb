export const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Test failure.',
  details: {},
};

/** Leaves requests to `pathname` unanswered. Returns the function that undoes it. */
export function holdRequests(page, pathname) {
  return interceptRequests(page, pathname, () => {});
}

/** Answers requests to `pathname` with `json`. Returns the function that undoes it. */
export function answerRequests(page, pathname, json, status = 200) {
  return interceptRequests(page, pathname, route =>
    route.fulfill({status, json}),
  );
}

export function failRequests(page, pathname) {
  return answerRequests(page, pathname, SERVER_ERROR, 500);
}

async function interceptRequests(page, pathname, handler) {
  const matchUrl = url => url.pathname === pathname;
  await page.route(matchUrl, handler);
  return () => page.unroute(matchUrl, handler);
}
