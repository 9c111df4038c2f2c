from datetime import timedelta

from vanloom.database import get_utc_now


def advance_clock(time_machine, **duration):
    time_machine.move_to(get_utc_now() + timedelta(**duration))
