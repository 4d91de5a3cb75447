FROM node:22-slim AS base
WORKDIR /app

FROM base AS manifests
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/

FROM manifests AS dependencies
RUN npm ci --workspace backend --omit dev

FROM manifests AS build
RUN npm ci --workspace backend
COPY tsconfig.base.json ./
COPY core core
COPY backend backend
RUN npm run build

FROM base
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
COPY --from=dependencies /app .
COPY --from=build /app/backend/dist backend/dist
COPY backend/migrations backend/migrations
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Without these limits V8 sizes its heap by the memory of the host.
CMD ["node", "--max-old-space-size=256", "--max-semi-space-size=8", "backend/dist/main.js"]
