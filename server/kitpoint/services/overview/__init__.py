"""The Overview: its figures, the lists behind them, and the definitions that both share."""
