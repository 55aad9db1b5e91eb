import {adminPeopleRoutes} from '../../src/navigation/routes/adminPeople';
import {handoverRoutes} from '../../src/navigation/routes/handover';

test.each(['MovementWizard', 'AdminFaceEnrolment'])(
  '%s has no back swipe, which would take the strokes of its signature pad',
  routeName => {
    const route = [...handoverRoutes, ...adminPeopleRoutes].find(
      ({name}) => name === routeName,
    );

    expect(route.options).toMatchObject({gestureEnabled: false});
  },
);
