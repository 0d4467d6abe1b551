name: rural-cargo

x-kannel-account: &kannel-account
  KANNEL_USER: rural-cargo
  KANNEL_PASSWORD: ${KANNEL_PASSWORD:?Set it in .env}

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?Set it in .env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      <<: *kannel-account
      KANNEL_URL: http://kannel:13013/cgi-bin/sendsms
      DATABASE_URL: postgres://cargo:${POSTGRES_PASSWORD:?Set it in .env}@postgres/cargo
      TRUSTED_PROXIES: 172.29.71.0/24
    volumes:
      - ./dlt:/dlt:ro
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: cargo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'cargo']
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

  kannel:
    build: kannel
    restart: unless-stopped
    environment:
      <<: *kannel-account
      KANNEL_LISTEN: 0.0.0.0
    volumes:
      - ./kannel/smsc.conf:/etc/kannel/smsc.conf:ro
      - waiting-sms:/var/spool/kannel

networks:
  default:
    ipam:
      config: [{ subnet: 172.29.71.0/24 }]

volumes:
  certificates:
  database:
  waiting-sms:
