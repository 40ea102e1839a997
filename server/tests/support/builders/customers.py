from tests.support.builders.mutations import build_mutation


def build_create_customer(**overrides) -> dict:
    defaults = {"name": "Priya Nair", "phone": None, "email": None, "address": None}
    return build_mutation("customer.create", **(defaults | overrides))
