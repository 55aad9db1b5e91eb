"""Writers that encode a table as CSV or XLSX chunk by chunk, in constant memory."""
