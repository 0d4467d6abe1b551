# Installs the package that `npm pack --pack-destination infra` makes.
FROM node:24-bookworm-slim
COPY rural-cargo-*.tgz /tmp/
RUN npm install --global /tmp/rural-cargo-*.tgz && npm cache clean --force
USER node
ENV HOST=0.0.0.0 PORT=4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["rural-cargo", "serve"]
