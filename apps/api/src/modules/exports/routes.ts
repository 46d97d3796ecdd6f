import type { ApiPlugin } from '../../dependencies';

export const exportRoutes: ApiPlugin = async () => {};
