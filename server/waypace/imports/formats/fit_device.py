"""Turns the identifiers of the FIT profile's product table into display names."""

import re

from fitdecode.profile import FIELD_TYPES

from waypace.imports.formats.fit_messages import Message, get_number

# The manufacturers whose product numbers are in the table.
GARMIN_MANUFACTURERS = ("garmin", "dynastream", "dynastream_oem", "tacx")
GARMIN_PRODUCTS = FIELD_TYPES["garmin_product"].enum
PRODUCT_SPELLINGS = {
    r"_(apac|asia|china|chn|japan|jpn|korea|kor|russia|sea|taiwan|twn|hebrew|small|large)\b": "",
    r"^fr(?=\d)": "forerunner",
    r"^vivo_": "vivo",
    r"^venusq": "venu_sq",
    r"(?<=[a-z]{2})(?=\d)": "_",
}
ACRONYMS = {"gps", "hr", "hrm", "lte", "marq", "srm"}


def resolve_device_name(file_id: Message) -> str:
    manufacturer = file_id.get("manufacturer")
    is_brand = isinstance(manufacturer, str) and manufacturer != "development"
    brand = _format_identifier(str(manufacturer)) if is_brand else ""
    product = GARMIN_PRODUCTS.get(get_number(file_id, "product"))
    model = _format_identifier(product) if product and manufacturer in GARMIN_MANUFACTURERS else ""
    model = str(file_id.get("product_name", model))
    if brand and model.lower().startswith(brand.split()[0].lower()):
        return model
    return f"{brand} {model}".strip()


def _format_identifier(identifier: str) -> str:
    for pattern, replacement in PRODUCT_SPELLINGS.items():
        identifier = re.sub(pattern, replacement, identifier)
    return " ".join(
        word.upper() if word in ACRONYMS or re.fullmatch(r"\d+(xt|.)", word) else word.capitalize()
        for word in identifier.split("_")
    )
