name: nogoya

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-kannel: &kannel
  <<: *service
  build:
    dockerfile_inline: |
      FROM debian:bookworm-slim
      RUN apt-get update && apt-get install -y --no-install-recommends kannel gettext-base
      USER kannel
  environment:
    KANNEL_PASSWORD: ${KANNEL_PASSWORD:?}
    SMPP_HOST: ${SMPP_HOST:?}
    SMPP_PORT: ${SMPP_PORT:?}
    SMPP_USERNAME: ${SMPP_USERNAME:?}
    SMPP_PASSWORD: ${SMPP_PASSWORD:?}
  volumes:
    - ./kannel.conf:/kannel.conf:ro
  # Below verbosity 2, Kannel prints the text of every SMS, sign-in codes included.
  entrypoint:
    [sh, -c, 'envsubst < /kannel.conf > /tmp/kannel.conf && exec "$$0" -v 2 /tmp/kannel.conf']

x-data: &data
  volumes:
    - files:/var/lib/nogoya/files
  depends_on:
    postgres:
      condition: service_healthy

services:
  server: &server
    <<: [*service, *data]
    build:
      context: ..
      dockerfile: deploy/Containerfile
    env_file: .env
    environment:
      PUBLIC_URL: https://${API_HOST:?}
      DATABASE_URL: &database postgres://nogoya:${POSTGRES_PASSWORD:?}@postgres/nogoya
      FILES_FOLDER: &files /var/lib/nogoya/files
      KANNEL_URL: http://smsbox:13013
      KANNEL_USERNAME: nogoya
      TURN_URLS: stun:${TURN_HOST:?}:3478,turn:${TURN_HOST}:3478?transport=udp,turns:${TURN_HOST}:443?transport=tcp
      TRUSTED_PROXIES: uniquelocal
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    ports: [127.0.0.1:9464:9464]
    stop_grace_period: 40s

  server-2:
    <<: *server
    ports: [127.0.0.1:9465:9464]

  backup:
    <<: *data
    profiles: [tools]
    build:
      dockerfile_inline: |
        FROM postgres:17
        RUN apt-get update && apt-get install -y --no-install-recommends rsync
    environment:
      DATABASE_URL: *database
      FILES_FOLDER: *files
      S3_URL: ${S3_URL:-}
    volumes:
      - files:/var/lib/nogoya/files
      - ${BACKUPS:-/var/backups/nogoya}:/backups
      - ../server/bin/nogoya-backup:/nogoya-backup:ro
    entrypoint: [/nogoya-backup]

  postgres:
    <<: *service
    image: postgres:17
    # An error's details and statement may quote a patient's data.
    command: -c log_error_verbosity=terse -c log_min_error_statement=panic
    shm_size: 1gb
    environment:
      POSTGRES_USER: nogoya
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U nogoya
      interval: 5s
      retries: 20

  proxy:
    <<: *service
    image: caddy:2
    environment:
      API_HOST: ${API_HOST:?}
      SERVERS: server:4000 server-2:4000
    networks:
      default:
        # Behind NAT, `check` and Kannel may not reach the machine's own public address.
        aliases: ['${API_HOST:?}']
    ports:
      - ${API_IP:?}:80:80
      - ${API_IP:?}:443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  coturn:
    <<: *service
    image: coturn/coturn:4.19
    network_mode: host
    cap_add: [NET_BIND_SERVICE]
    environment:
      SECRET_LINE: static-auth-secret=${TURN_SECRET:?}
    # Any user of the machine can read a command's arguments, so the secret goes in a file.
    entrypoint:
      - sh
      - -c
      - printenv SECRET_LINE | cat - /etc/coturn/turnserver.conf > /tmp/turn.conf && exec "$$0" -c /tmp/turn.conf "$$@"
      - turnserver
    command:
      - --listening-ip=${TURN_IP:?}
      - --relay-ip=${TURN_IP:?}
      - --external-ip=${TURN_PUBLIC_IP:-${TURN_IP}}/${TURN_IP}
      - --realm=${TURN_HOST:?}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro
      - ${TURN_CERTIFICATES:?}:/certificates:ro

  bearerbox:
    <<: *kannel
    command: [/usr/sbin/bearerbox]

  smsbox:
    <<: *kannel
    command: [/usr/sbin/smsbox]
    depends_on: [bearerbox]

volumes:
  database:
  files:
  certificates:
