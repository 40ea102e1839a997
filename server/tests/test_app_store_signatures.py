from datetime import timedelta

import jwt
import pytest

from hoistbook.adapters.app_store_signatures import SignedPayload, decode_signed_payload
from hoistbook.errors import ApiError
from tests.support.app_store import convert_to_epoch_ms
from tests.support.certificates import CertificateChain
from tests.support.clock import START_TIME

PAYLOAD = {"signedDate": convert_to_epoch_ms(START_TIME)}


@pytest.fixture
def chain():
    return CertificateChain()


def decode_payload(jws, trusted_chain):
    fingerprint = trusted_chain.root_fingerprint
    return decode_signed_payload(jws, SignedPayload, root_fingerprint=fingerprint)


def assert_rejected(jws, trusted_chain):
    with pytest.raises(ApiError) as error_info:
        decode_payload(jws, trusted_chain)
    assert error_info.value.body.code == "invalid_purchase"


def test_accepts_payload_signed_under_pinned_root(chain):
    assert decode_payload(chain.sign_payload(PAYLOAD), chain).signed_date == START_TIME


def test_rejects_other_root(chain):
    assert_rejected(CertificateChain().sign_payload(PAYLOAD), chain)


def test_rejects_intermediate_not_issued_by_root(chain):
    forged_chain = CertificateChain()
    forged_chain.root = chain.root

    assert_rejected(forged_chain.sign_payload(PAYLOAD), chain)


def test_rejects_leaf_not_issued_by_intermediate(chain):
    chain.leaf = CertificateChain().leaf

    assert_rejected(chain.sign_payload(PAYLOAD), chain)


def test_rejects_signature_by_other_key(chain):
    chain.leaf.private_key = CertificateChain().leaf.private_key

    assert_rejected(chain.sign_payload(PAYLOAD), chain)


@pytest.mark.parametrize(
    "options",
    [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_ca": False}],
)
def test_rejects_chain_without_required_extension(options):
    chain = CertificateChain(**options)

    assert_rejected(chain.sign_payload(PAYLOAD), chain)


@pytest.mark.parametrize("offset_days", [-366, 366])
def test_rejects_payload_signed_outside_validity_period(chain, offset_days):
    signed_date = convert_to_epoch_ms(START_TIME + timedelta(days=offset_days))

    assert_rejected(chain.sign_payload({"signedDate": signed_date}), chain)


def test_rejects_unsigned_payload(chain):
    x5c = jwt.get_unverified_header(chain.sign_payload(PAYLOAD))["x5c"]

    assert_rejected(jwt.encode(PAYLOAD, None, "none", headers={"x5c": x5c}), chain)


@pytest.mark.parametrize("x5c", [None, [], ["AAAA"] * 2, ["AAAA"] * 3, [1, 2, 3]])
def test_rejects_malformed_chain(chain, x5c):
    signing_key = jwt.Key.load(chain.leaf.private_key, "ES256")
    jws = jwt.encode(PAYLOAD, signing_key, "ES256", headers={"x5c": x5c})

    assert_rejected(jws, chain)
