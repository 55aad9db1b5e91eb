"""An employee's signed equipment record, as a PDF for an inspector."""
