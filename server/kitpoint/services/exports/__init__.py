"""Movements, assignments, stock and employees as streamed CSV and XLSX files."""
