import { Router } from 'express';

export const speciesRoutes = () => Router();
