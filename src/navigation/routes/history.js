export const operatorTabRoutes = [];

export const historyRoutes = [];
