#!/bin/bash
# Runs both of Kannel's programs and ends when either does, so that the container is started again.
set -eu
umask 077
sh "$(dirname "$0")/write-config.sh" /etc/kannel/smsc.conf /var/spool/kannel > /tmp/kannel.conf

trap 'kill $(jobs -p) 2> /dev/null; wait' EXIT
# Level 2 is warnings. Below it, Kannel logs numbers and texts, sign-in codes included.
bearerbox -v 2 /tmp/kannel.conf &
until (: < /dev/tcp/127.0.0.1/13001) 2> /dev/null; do
  kill -0 $!
  sleep 1
done
smsbox -v 2 /tmp/kannel.conf &
wait -n
