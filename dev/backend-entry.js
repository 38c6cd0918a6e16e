import { runUntilSignalled } from '@grassline/backend/utils/process.js';
import { startDevelopmentApi } from './development-api.js';

const port = process.env.PORT || 4000;

await runUntilSignalled(() =>
  startDevelopmentApi({ PORT: port, PUBLIC_URL: `http://localhost:${port}` }),
);
