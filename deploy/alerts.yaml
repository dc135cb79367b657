# Prometheus rules, for a scrape job named "nogoya". A page wakes someone; a ticket waits for morning.
groups:
  - name: nogoya-pages
    rules:
      - alert: NogoyaDown
        expr: absent(nogoya_ready == 1)
        for: 2m
        labels: { severity: page }
        annotations:
          summary: No process is ready. Look at PostgreSQL, then run `nogoya-server check`.

      - alert: NogoyaFailing
        expr: |
          sum(rate(nogoya_request_duration_seconds_count{status=~"5..", route!="/health"}[5m]))
            / sum(rate(nogoya_request_duration_seconds_count{route!="/health"}[5m])) > 0.05
        for: 10m
        labels: { severity: page }
        annotations:
          summary: Over 5% of requests fail. The log gives each route and cause.

      - alert: NogoyaDatabaseSlow
        expr: min_over_time(nogoya_database_waiting[5m]) > 0
        for: 5m
        labels: { severity: page }
        annotations:
          summary: Queries queue on {{ $labels.instance }}. Look at PostgreSQL's locks, disk and load.

      - alert: NogoyaGatewayFailing
        expr: |
          sum by (gateway) (increase(nogoya_gateway_calls_total{outcome!~"ok|no_such_file"}[10m])) > 4
            > sum by (gateway) (increase(nogoya_gateway_calls_total{call!="report"}[10m])) / 2
        for: 5m
        labels: { severity: page }
        annotations:
          summary: Most calls to {{ $labels.gateway }} fail. Give its provider the log's providerCode.

      - alert: NogoyaSmsLinkDown
        expr: sum(increase(nogoya_gateway_calls_total{provider_code="queued-for-later-delivery"}[10m])) > 0
        for: 15m
        labels: { severity: page }
        annotations:
          summary: Kannel has no link to an operator, so nobody can sign in by SMS. Read bearerbox's log.

      - alert: NogoyaJobFailing
        expr: |
          sum by (name) (increase(nogoya_job_duration_seconds_count{outcome="failed"}[15m])) > 1
            unless sum by (name) (increase(nogoya_job_duration_seconds_count{outcome="done"}[15m])) > 0
        labels: { severity: page }
        annotations:
          summary: The job "{{ $labels.name }}" fails at every run. The log gives the cause.

      - alert: NogoyaPaymentsUnchecked
        expr: max(nogoya_payment_polls_late_seconds) > 300
        for: 5m
        labels: { severity: page }
        annotations:
          summary: Open payments are not being checked, so patients who paid lose their slots.

  - name: nogoya-tickets
    rules:
      - alert: NogoyaProcessDown
        expr: up{job="nogoya"} == 0 or nogoya_ready == 0
        for: 5m
        labels: { severity: ticket }
        annotations:
          summary: '{{ $labels.instance }} is not serving. Read its log, then restart it.'

      - alert: NogoyaCallbacksRefused
        expr: sum(increase(nogoya_request_duration_seconds_count{route="/payments/:provider/callback", status="401"}[1h])) > 5
        labels: { severity: ticket }
        annotations:
          summary: Wave's callbacks fail their signature. Check WAVE_WEBHOOK_SECRET and the clock.

      - alert: NogoyaFileLost
        expr: sum(increase(nogoya_lost_files_total[1h])) > 0
        labels: { severity: ticket }
        annotations:
          summary: A stored file is missing or damaged. Copy the path that the log gives from a backup.

      - alert: NogoyaRefundWaiting
        expr: max(nogoya_oldest_refund_seconds) > 4 * 86400
        labels: { severity: ticket }
        annotations:
          summary: A refund has waited 4 days. Pay it from /staff/refunds.

      - alert: NogoyaCredentialsEnding
        expr: max(nogoya_credentials_ending) > 0
        labels: { severity: ticket }
        annotations:
          summary: '{{ $value }} people lose access within a week. See `nogoya-server credential`.'
