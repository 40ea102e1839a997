from dev.adapters.fake_purchase_verifier import TOKEN_PREFIX, build_fake_state
from hoistbook.billing.subscriptions import save_subscription
from hoistbook.sync.transaction import ShopTransaction


def seed_subscription(transaction: ShopTransaction) -> None:
    token = f"{TOKEN_PREFIX}{transaction.shop_id}"
    save_subscription(transaction, build_fake_state(token, now=transaction.now))
