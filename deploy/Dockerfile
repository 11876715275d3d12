# Build from the repository root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm-slim

ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY common/package.json common/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace common --workspace server && npm cache clean --force

COPY common/src common/src
COPY server/src server/src
COPY server/views server/views

USER node
ENV HTTP_HOST=0.0.0.0 SMTP_HOST=0.0.0.0 METRICS_HOST=0.0.0.0
EXPOSE 4000 2525 9464
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:4000/health').then(({ok}) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server/src/main.js"]
