from typing import NamedTuple

from dev.seed.customers import CUSTOMER_AGE
from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.customers.models import Customer
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle


class VehicleSeed(NamedTuple):
    registration: str
    customer_name: str
    year: int
    make: str
    model: str
    odometer: int


VEHICLES = [
    VehicleSeed("KTR482", "Dana Whitfield", 2018, "Toyota", "Hilux", 142_380),
    VehicleSeed("AB12CD", "Omar Haddad", 2020, "Subaru", "WRX", 61_204),
    VehicleSeed("1QX7PL", "Ines Moreau", 2019, "Mazda", "CX-5", 89_712),
    VehicleSeed("ZRW915", "Harbour Couriers", 2017, "Ford", "Transit", 231_560),
    VehicleSeed("YTB660", "Lena Novak", 2016, "Kia", "Cerato", 118_045),
    VehicleSeed("CLM731", "Theo Brandt", 2015, "VW", "Golf", 134_920),
    VehicleSeed("1MV4RD", "Grace Okafor", 2021, "Hyundai", "i30", 47_318),
    VehicleSeed("BXN204", "Marcus Bell", 2019, "Ford", "Ranger", 102_677),
    VehicleSeed("WFH058", "Walter Finch", 2009, "Honda", "Jazz", 176_431),
]


def seed_vehicles(transaction: ShopTransaction) -> None:
    shop_id = transaction.shop_id
    for seed in VEHICLES:
        vehicle = Vehicle(
            id=derive_record_id(shop_id, Vehicle, seed.registration),
            customer_id=derive_record_id(shop_id, Customer, seed.customer_name),
            registration=seed.registration,
            year=seed.year,
            make=seed.make,
            model=seed.model,
            odometer=seed.odometer,
        )
        add_backdated_record(
            transaction, vehicle, member_key="frontDesk", age=CUSTOMER_AGE
        )
