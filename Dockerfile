# Runs the worker by default, and any other command by its name: docker run IMAGE serve
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates ffmpeg perl \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/spotter-*.tgz /tmp/
RUN npm install --global /tmp/spotter-*.tgz && mkdir /data && chown node /data
USER node
# The image has no PostgreSQL, so DATABASE_URL must be set.
ENV DATA_DIR=/data HOST=0.0.0.0
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["spotter"]
CMD ["worker"]
