from tests.support.builders.mutations import convert_keys_to_camel_case


def build_shop_request(**overrides) -> dict:
    defaults = {
        "name": "Harbour Motors",
        "admin_name": "Dana Reid",
        "country": "AU",
        "currency": "AUD",
        "time_zone": "Australia/Sydney",
        "distance_unit": "km",
        "power_unit": "kw",
        "tax_name": "GST",
        "tax_rate": "0.1",
        "labour_rate": "80",
    }
    return convert_keys_to_camel_case(defaults | overrides)
