from hoistbook.customers.models import Customer
from hoistbook.customers.schemas import CreateCustomer, CustomerMutation, UpdateCustomer
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.sync.transaction import ShopTransaction


def apply_customer_mutation(
    transaction: ShopTransaction, mutation: CustomerMutation
) -> None:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    fields = mutation.fields.dump_fields()
    match mutation:
        case CreateCustomer():
            transaction.add_record(Customer(id=mutation.record_id, **fields))
        case UpdateCustomer():
            customer = transaction.get_record(Customer, mutation.record_id)
            transaction.patch_record(customer, fields)
