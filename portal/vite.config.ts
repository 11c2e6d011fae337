import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/portal/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      output: {
        // The libraries of the first load stay in the browser's cache across releases.
        codeSplitting: {
          groups: [
            {
              name: 'react',
              test: /node_modules[\\/](react|react-dom|react-router|scheduler)[\\/]/,
            },
            { name: 'libraries', test: /node_modules[\\/](?!@mdi).+js$/, tags: ['$initial'] },
          ],
        },
      },
    },
  },
});
