name: crewlark

services:
  server:
    build: .
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://crewlark@db:5432/crewlark
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
      HOST: 0.0.0.0
      PORT: 3000
      MEDIA_DIR: /data/media
    ports:
      # Only the proxy on this machine can reach it.
      - 127.0.0.1:${PORT:-3000}:3000
    volumes:
      - media:/data/media
    depends_on:
      db:
        condition: service_healthy
    # The server gives its requests up to 40 seconds to finish.
    stop_grace_period: 45s

  db:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: crewlark
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the first start runs a temporary server on the socket alone.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=crewlark]
      interval: 5s
      retries: 20

volumes:
  database:
  media:
