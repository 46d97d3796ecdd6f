import type { ApiPlugin } from '../../dependencies';

export const clubPageRoutes: ApiPlugin = async () => {};
