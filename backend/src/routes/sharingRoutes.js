export async function sharingRoutes() {}
