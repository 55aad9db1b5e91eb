export const adminTabRoutes = [];

export const adminRoutes = [];
