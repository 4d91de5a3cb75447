# The backend and its database. Settings come from .env: see docs/backend.md.
services:
  backend:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://unlatch:${POSTGRES_PASSWORD:?set it in .env}@database/unlatch
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - ./backend/secrets:/run/secrets:ro
    stop_grace_period: 25s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: unlatch
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=unlatch]
      interval: 5s
      retries: 12

volumes:
  database:
