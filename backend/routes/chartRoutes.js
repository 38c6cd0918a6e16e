import { Router } from 'express';

export const chartRoutes = () => Router();
