import { Router } from 'express';

export const healthRoutes = ({ database }) => {
  const router = Router();

  // @route   GET /health
  // @access  Public
  router.get('/health', async (req, res) => {
    await database.authenticate();
    res.json({ status: 'ready' });
  });

  return router;
};
