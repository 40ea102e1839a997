from babel.numbers import get_currency_precision

from hoistbook.invoices.shop_rules import apply_invoice_rules
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.photos.logos import require_uploaded_logo
from hoistbook.shops.models import Shop
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.shops.schemas import UpdateShop
from hoistbook.sync.transaction import ShopTransaction

# A free shop may still remove its logo or turn the text add-on off.
PRO_FIELD_NAMES = ["brand_color", "logo_key", "sms_addon"]


def update_shop(transaction: ShopTransaction, mutation: UpdateShop) -> None:
    require_role(transaction.get_actor().role, Role.ADMIN)
    shop = transaction.get_record(Shop, mutation.record_id)
    fields = mutation.fields.dump_fields()
    if any(fields.get(name) for name in PRO_FIELD_NAMES):
        require_pro_plan(shop)
    if isinstance(mutation.fields.logo_key, str):
        require_uploaded_logo(transaction, mutation.fields.logo_key)
    if isinstance(mutation.fields.currency, str):
        fields["currency_digits"] = get_currency_precision(mutation.fields.currency)
    apply_invoice_rules(transaction, mutation.fields)
    transaction.patch_record(shop, fields)
