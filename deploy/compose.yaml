name: firmpost

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://firmpost:${POSTGRES_PASSWORD:?}@postgres/firmpost
      PUBLIC_URL: https://api.${FREE_DOMAIN_ZONE:?}
      MAIL_HOSTNAME: mx.${FREE_DOMAIN_ZONE}
      DKIM_PRIVATE_KEY_FILE: /secrets/dkim.pem
      SMTP_TLS_KEY_FILE: /secrets/smtp-key.pem
      SMTP_TLS_CERT_FILE: /secrets/smtp-cert.pem
      RELAY_URL: smtp://postfix:587?ignoreTLS=true
      RSPAMD_URL: http://rspamd:11333
      CLAMD_HOST: clamd
      TRUSTED_PROXIES: uniquelocal
    volumes:
      - ./secrets:/secrets:ro
    ports:
      # IPv4 only, where Docker keeps the sender's address, which SPF needs.
      - '0.0.0.0:25:2525'
      - '127.0.0.1:9464:9464'

  postgres:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: firmpost
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      test: [CMD, pg_isready, --host, localhost, --username, firmpost]
      interval: 5s
      retries: 12
    volumes:
      - postgres-data:/var/lib/postgresql/data

  postfix:
    image: boky/postfix:v4.4.0
    restart: unless-stopped
    environment:
      # The server has already checked and signed the sender, and no port is published.
      ALLOW_EMPTY_SENDER_DOMAINS: 'true'
      # It differs from MAIL_HOSTNAME, or Postfix would take mail between customers for a loop.
      POSTFIX_myhostname: smtp.${FREE_DOMAIN_ZONE}
      POSTFIX_message_size_limit: '52428800'
      POSTFIX_smtp_tls_security_level: may
    volumes:
      - postfix-queue:/var/spool/postfix

  rspamd:
    image: rspamd/rspamd:3.11
    restart: unless-stopped
    volumes:
      - rspamd-data:/var/lib/rspamd

  clamd:
    image: clamav/clamav:stable
    restart: unless-stopped
    volumes:
      - ./clamd.conf:/etc/clamav/clamd.conf:ro
      - clamav-data:/var/lib/clamav

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      FREE_DOMAIN_ZONE: ${FREE_DOMAIN_ZONE}
      OPERATOR_EMAIL: ${OPERATOR_EMAIL:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy-data:/data
    ports:
      - '80:80'
      - '443:443'

volumes:
  caddy-data:
  clamav-data:
  postfix-queue:
  postgres-data:
  rspamd-data:
