export const adminPeopleRoutes = [];
