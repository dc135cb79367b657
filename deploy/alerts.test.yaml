# promtool test rules deploy/alerts.test.yaml
rule_files: [alerts.yaml]

tests:
  - name: an ordinary night wakes nobody
    interval: 1m
    input_series:
      - { series: 'nogoya_ready{instance="1"}', values: 1+0x30 }
      - { series: 'nogoya_ready{instance="2"}', values: 1+0x27 0 0 1 }
      - { series: nogoya_database_waiting, values: 0+0x28 4 9 }
      - { series: nogoya_payment_polls_late_seconds, values: 2+0x30 }
      - { series: 'nogoya_request_duration_seconds_count{status="200"}', values: 0+100x30 }
      - { series: 'nogoya_request_duration_seconds_count{status="500"}', values: 0+1x30 }
      - { series: 'nogoya_gateway_calls_total{gateway="sms", outcome="ok"}', values: 0+9x30 }
      - { series: 'nogoya_gateway_calls_total{gateway="sms", call="report"}', values: 0+1x30 }
      - { series: 'nogoya_gateway_calls_total{gateway="mail"}', values: 0+0x22 1+0x7 }
      - { series: 'nogoya_job_duration_seconds_count{outcome="done"}', values: 0+9x30 }
      - { series: 'nogoya_job_duration_seconds_count{outcome="failed"}', values: 0+1x30 }
    promql_expr_test:
      - { expr: 'ALERTS{alertstate="firing"}', eval_time: 30m, exp_samples: [] }

  - name: each fault raises its alert
    interval: 1m
    input_series:
      - { series: nogoya_ready, values: 0+0x30 }
      - { series: nogoya_database_waiting, values: 3+0x30 }
      - { series: nogoya_payment_polls_late_seconds, values: 0+60x30 }
      - { series: nogoya_oldest_refund_seconds, values: 400000+0x30 }
      - { series: nogoya_credentials_ending, values: 1+0x30 }
      - { series: nogoya_lost_files_total, values: 0 1+0x29 }
      - { series: 'nogoya_request_duration_seconds_count{status="500"}', values: 0+1x30 }
      - series: nogoya_request_duration_seconds_count{route="/payments/:provider/callback", status="401"}
        values: 0+1x30
      - series: nogoya_gateway_calls_total{gateway="sms", outcome="ok", provider_code="queued-for-later-delivery"}
        values: 0+1x30
      - { series: 'nogoya_gateway_calls_total{gateway="wave", outcome="wave_401"}', values: 0+1x30 }
      - { series: 'nogoya_job_duration_seconds_count{outcome="failed"}', values: 0+1x30 }
    promql_expr_test:
      - expr: count by (severity) (count by (severity, alertname) (ALERTS{alertstate="firing"}))
        eval_time: 30m
        exp_samples:
          - { labels: '{severity="page"}', value: 7 }
          - { labels: '{severity="ticket"}', value: 5 }
