/** Makes downloads end with `status`, and returns a function that lists their parsed URLs. */
export function stubDownloads({files}, status = 200) {
  const download = jest
    .spyOn(files, 'download')
    .mockResolvedValue({status, uri: 'file:///report'});
  return () =>
    download.mock.calls.map(([{url}]) => {
      const {pathname, searchParams} = new URL(url);
      return {path: pathname, query: Object.fromEntries(searchParams)};
    });
}
