"""Verifies the JWS format in which the App Store signs its data."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import AwareDatetime, BaseModel

from hoistbook.adapters.purchase_verifier import StoreModel
from hoistbook.errors import ApiError, ErrorCode

# The SHA-256 fingerprint of Apple Root CA - G3, which expires on 30 April 2039.
APPLE_ROOT_FINGERPRINT = (
    "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
)
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    InvalidSignature,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(StoreModel):
    signed_date: AwareDatetime


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_signed_payload(
    jws: str, model: type[PayloadT], *, root_fingerprint: str
) -> PayloadT:
    """Return the payload of `jws` if its certificate chain and signature are valid."""
    try:
        header = SignedHeader.model_validate(jwt.get_unverified_header(jws))
        chain = [x509.load_der_x509_certificate(b64decode(der)) for der in header.x5c]
        signing_key = verify_chain(chain, root_fingerprint=root_fingerprint)
        claims = jwt.decode(
            jws, jwt.Key.load(signing_key, "ES256"), algorithms=["ES256"]
        )
        payload = model.model_validate(claims)
        verify_validity_periods(chain, signed_at=payload.signed_date)
    except VERIFICATION_ERRORS as error:
        message = f"Verifying {model.__name__} raised {type(error).__name__}"
        raise ApiError(ErrorCode.INVALID_PURCHASE, message) from error
    return payload


def verify_chain(
    chain: list[x509.Certificate], *, root_fingerprint: str
) -> EllipticCurvePublicKey:
    """Return the leaf's key if the pinned root issued it for App Store signing."""
    leaf, intermediate, root = chain
    if root.fingerprint(SHA256()).hex() != root_fingerprint:
        raise ValueError("The root certificate does not match root_fingerprint")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    constraints = intermediate.extensions.get_extension_for_class(x509.BasicConstraints)
    if not constraints.value.ca:
        raise ValueError("The intermediate certificate has ca=False")
    # The same root issues developers' certificates, which lack these extensions.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    signing_key = leaf.public_key()
    if not isinstance(signing_key, EllipticCurvePublicKey):
        raise ValueError("The leaf certificate has no elliptic curve key")
    return signing_key


def verify_validity_periods(
    chain: list[x509.Certificate], *, signed_at: datetime
) -> None:
    for certificate in chain:
        valid_from = certificate.not_valid_before_utc
        if not valid_from <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"A certificate is not valid at signed_at={signed_at}")
