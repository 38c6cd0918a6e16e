import { Router } from 'express';

export const logbookRoutes = () => Router();
