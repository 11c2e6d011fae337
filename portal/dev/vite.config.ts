import { mergeConfig } from 'vite';
import production from '../vite.config.ts';

export default mergeConfig(production, {
  root: import.meta.dirname,
  publicDir: '../public',
  server: {
    port: 5173,
    strictPort: true,
    // In production the server serves the portal, so both share one origin here too.
    proxy: { '^/(?!portal/)': { target: 'http://127.0.0.1:8080', ws: true } },
  },
});
