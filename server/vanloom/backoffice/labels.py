"""Turns identifiers into the words that staff read."""

import re

from vanloom.projects.schemas.plan import Termination

SPELLINGS = {
    "bms": "BMS",
    "dcdc": "DC-DC",
    "mc4": "MC4",
    "pv": "PV",
    "rcd": "RCD",
    "sku": "SKU",
    "skus": "SKUs",
    "ve": "VE",
}
NAMES = {
    "classT": "Class T",
    "greenYellow": "Green/yellow",
    "maxContinuousLoadAt20CA": "Max continuous load at 20 °C (A)",
    "mega": "MEGA",
    "midi": "MIDI",
    "mrbf": "MRBF",
    "threeCoreFlex": "Three-core flex",
    "topspec": "Top-spec",
    "unitPricePence": "Price",
}
UNITS = {
    "a": "A",
    "ah": "Ah",
    "c": "°C",
    "kg": "kg",
    "m": "m",
    "ma": "mA",
    "mm": "mm",
    "mm2": "mm²",
    "nm": "Nm",
    "v": "V",
    "va": "VA",
    "w": "W",
}


def format_identifier(identifier: str) -> str:
    """For example, `maxPvVoltageV` becomes `Max PV voltage (V)`."""
    if identifier in NAMES:
        return NAMES[identifier]
    words = re.sub(r"(?<=.)([A-Z])", r" \1", identifier).lower().split()
    if len(words) > 1 and words[-1] in UNITS:
        words[-1] = f"({UNITS[words[-1]]})"
    text = " ".join(SPELLINGS.get(word, word) for word in words)
    return text[:1].upper() + text[1:]


def format_value(value: object) -> str:
    match value:
        case bool():
            return "Yes" if value else "No"
        case int() | float():
            return f"{value:,g}"
        case {"maxLengthM": length_m, "crossSectionMm2": gauge_mm2, "conductorCount": count}:
            return f"{count} × {gauge_mm2:g} mm² up to {length_m:g} m"
        case list():
            return ", ".join(map(format_value, value))
        case _:
            return format_identifier(str(value))


def format_termination(termination: Termination) -> str:
    if termination.kind == "lug":
        return f"{termination.stud} lug"
    return format_identifier(termination.kind)
