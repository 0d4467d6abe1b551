#!/bin/sh
# Prints Kannel's configuration. Kannel reads no environment, and a password is not kept in a file here.
# Usage: write-config.sh <the carrier's smsc.conf> <a folder for waiting messages>
set -eu
: "${KANNEL_USER:?is not set}" "${KANNEL_PASSWORD:?is not set}"

cat <<CONFIG
group = core
admin-interface = 127.0.0.1
admin-port = ${KANNEL_ADMIN_PORT:-13000}
admin-password = $(od -An -N24 -tx1 /dev/urandom | tr -d ' \n')
smsbox-interface = 127.0.0.1
smsbox-port = ${KANNEL_BOX_PORT:-13001}
store-type = spool
store-location = "$2"

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = ${KANNEL_LISTEN:-127.0.0.1}
sendsms-port = ${KANNEL_SEND_PORT:-13013}

group = sendsms-user
username = "$KANNEL_USER"
password = "$KANNEL_PASSWORD"
max-messages = 1

# Replies from phones are dropped.
group = sms-service
keyword = default
text = "-"
max-messages = 0

CONFIG
cat "$1"
