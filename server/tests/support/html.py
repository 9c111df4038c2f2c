import re
from html import unescape

from httpx2 import Response


def get_input_value(response: Response, name: str) -> str:
    values: list[str] = re.findall(rf'name="{name}" value="([^"]*)"', response.text)
    return unescape(values[0])


def list_row_titles(response: Response) -> list[str]:
    return re.findall(r'class="row-link"[^>]*>([^<]+)', response.raise_for_status().text)
