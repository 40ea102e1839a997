from datetime import timedelta
from typing import NamedTuple

from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.customers.models import Customer
from hoistbook.sync.transaction import ShopTransaction

CUSTOMER_AGE = timedelta(days=800)


class CustomerSeed(NamedTuple):
    name: str
    phone: str | None
    email: str | None


# The phone numbers are in ranges that Australia reserves for fiction.
CUSTOMERS = [
    CustomerSeed("Dana Whitfield", "+61491570156", "dana.whitfield@example.com"),
    CustomerSeed("Omar Haddad", "+61491570157", "omar.haddad@example.com"),
    CustomerSeed("Ines Moreau", "+61491570158", "ines.moreau@example.com"),
    CustomerSeed("Harbour Couriers", "+61491570159", "fleet@harbour.example"),
    CustomerSeed("Lena Novak", "+61491570110", "lena.novak@example.com"),
    CustomerSeed("Theo Brandt", "+61491570313", None),
    CustomerSeed("Grace Okafor", "+61491570737", "grace.okafor@example.com"),
    CustomerSeed("Marcus Bell", "+61491571266", None),
    CustomerSeed("Walter Finch", None, None),
]


def seed_customers(transaction: ShopTransaction) -> None:
    for seed in CUSTOMERS:
        customer = Customer(
            id=derive_record_id(transaction.shop_id, Customer, seed.name),
            name=seed.name,
            phone=seed.phone,
            email=seed.email,
        )
        add_backdated_record(
            transaction, customer, member_key="frontDesk", age=CUSTOMER_AGE
        )
