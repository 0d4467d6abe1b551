FROM debian:12-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends kannel \
  && rm -rf /var/lib/apt/lists/* /etc/kannel/kannel.conf \
  && install -d -o kannel /var/spool/kannel
COPY write-config.sh start.sh /opt/kannel/
USER kannel
CMD ["bash", "/opt/kannel/start.sh"]
