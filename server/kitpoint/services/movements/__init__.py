"""Recording, reviewing and reversing movements.

Every writer locks in the same order, so none can deadlock: the employee's row, which guards that
employee's movements, media and assignments, and then the stock rows in primary-key order.

The statements that every movement runs are module constants, so they are built only once.
"""
