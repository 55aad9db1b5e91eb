export const adminReportsRoutes = [];
