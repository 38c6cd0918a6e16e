import { Router } from 'express';

export const forecastRoutes = () => Router();
