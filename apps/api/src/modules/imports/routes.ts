import type { ApiPlugin } from '../../dependencies';

export const importRoutes: ApiPlugin = async () => {};
