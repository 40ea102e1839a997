from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from dev.logins import DEMO_SHOP_NAME, FREE_SHOP_NAME
from dev.seed.records import add_backdated_record
from hoistbook.shops.models import DistanceUnit, Plan, PowerUnit, Shop
from hoistbook.sync.transaction import ShopTransaction

SHOP_AGE = timedelta(days=900)


def build_melbourne_shop(shop_id: UUID, *, name: str, plan: Plan) -> Shop:
    return Shop(
        id=shop_id,
        name=name,
        plan=plan,
        country="AU",
        currency="AUD",
        currency_digits=2,
        time_zone="Australia/Melbourne",
        distance_unit=DistanceUnit.KM,
        power_unit=PowerUnit.KW,
        tax_name="GST",
        tax_rate=Decimal("0.1"),
        labour_rate=Decimal("120"),
    )


def seed_pro_shop(transaction: ShopTransaction) -> None:
    shop = build_melbourne_shop(transaction.shop_id, name=DEMO_SHOP_NAME, plan=Plan.PRO)
    shop.address = "14 Foundry Lane, Brunswick VIC 3056"
    shop.phone = "+61355500142"
    shop.email = "service@northside.example"
    shop.tax_number = "12 345 678 901"
    shop.payment_instructions = "Bank transfer to BSB 000-000, account 1234 5678."
    add_backdated_record(transaction, shop, member_key="admin", age=SHOP_AGE)


def seed_free_shop(transaction: ShopTransaction) -> None:
    shop = build_melbourne_shop(
        transaction.shop_id, name=FREE_SHOP_NAME, plan=Plan.FREE
    )
    add_backdated_record(transaction, shop, member_key="admin", age=SHOP_AGE)
