export const adminInventoryRoutes = [];
