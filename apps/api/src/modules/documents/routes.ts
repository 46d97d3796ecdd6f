import type { ApiPlugin } from '../../dependencies';

export const documentRoutes: ApiPlugin = async () => {};
