"""The content of the demo shop's invoiced jobs."""

from typing import NamedTuple


class PartSeed(NamedTuple):
    description: str
    part_no: str
    qty: str
    unit_price: str


class WorkSeed(NamedTuple):
    description: str
    labour_note: str
    minutes: int
    parts: list[PartSeed]


class PastJobSeed(NamedTuple):
    age_days: int
    registration: str
    member_key: str
    work: WorkSeed


ENGINE_OIL = PartSeed("Engine oil 5W-30, per litre", "EO-0530", "5", "14.00")
OIL_FILTER = PartSeed("Oil filter", "OF-1182", "1", "19.50")
BRAKE_FLUID = PartSeed("Brake fluid DOT 4, 1 L", "BF-4100", "1", "18.50")

MINOR_SERVICE = WorkSeed(
    description="Logbook service",
    labour_note="Oil, filter and safety check",
    minutes=60,
    parts=[ENGINE_OIL, OIL_FILTER],
)
MAJOR_SERVICE = WorkSeed(
    description="Major service",
    labour_note="Oil, filters and brake fluid flush",
    minutes=135,
    parts=[
        ENGINE_OIL,
        OIL_FILTER,
        PartSeed("Air filter", "AF-2046", "1", "42.00"),
        BRAKE_FLUID,
    ],
)
FRONT_BRAKES = WorkSeed(
    description="Steering shakes when stopping",
    labour_note="Replace front pads and rotors",
    minutes=90,
    parts=[
        PartSeed("Front brake pad set", "BP-1739", "1", "89.00"),
        PartSeed("Front brake rotor", "RT-2714", "2", "112.00"),
    ],
)
BATTERY = WorkSeed(
    description="Slow to start on cold mornings",
    labour_note="Test and replace battery",
    minutes=25,
    parts=[PartSeed("Battery, 720 CCA", "BT-7200", "1", "239.00")],
)
SHOCK_ABSORBERS = WorkSeed(
    description="Rear end bounces with a load",
    labour_note="Replace rear shock absorbers",
    minutes=105,
    parts=[PartSeed("Rear shock absorber", "SA-4418", "2", "148.00")],
)
MISFIRE = WorkSeed(
    description="Misfire under load",
    labour_note="Diagnose, and replace coil and plugs",
    minutes=80,
    parts=[
        PartSeed("Ignition coil", "IC-3092", "1", "126.00"),
        PartSeed("Iridium spark plug", "SP-6510", "4", "27.50"),
    ],
)

# Oldest first, which is the order of their invoice numbers.
PAST_JOBS = [
    PastJobSeed(358, "KTR482", "mechanic", MAJOR_SERVICE),
    PastJobSeed(336, "ZRW915", "thirdMechanic", MINOR_SERVICE),
    PastJobSeed(315, "1MV4RD", "secondMechanic", MINOR_SERVICE),
    PastJobSeed(287, "1QX7PL", "thirdMechanic", MINOR_SERVICE),
    PastJobSeed(266, "CLM731", "secondMechanic", MISFIRE),
    PastJobSeed(238, "KTR482", "thirdMechanic", BATTERY),
    PastJobSeed(217, "WFH058", "mechanic", MINOR_SERVICE),
    PastJobSeed(196, "ZRW915", "mechanic", FRONT_BRAKES),
    PastJobSeed(175, "AB12CD", "secondMechanic", MISFIRE),
    PastJobSeed(154, "KTR482", "mechanic", MINOR_SERVICE),
    PastJobSeed(126, "YTB660", "thirdMechanic", BATTERY),
    PastJobSeed(98, "BXN204", "secondMechanic", MAJOR_SERVICE),
    PastJobSeed(63, "KTR482", "mechanic", SHOCK_ABSORBERS),
    PastJobSeed(42, "AB12CD", "secondMechanic", MAJOR_SERVICE),
    PastJobSeed(21, "1QX7PL", "mechanic", FRONT_BRAKES),
    PastJobSeed(7, "ZRW915", "thirdMechanic", MINOR_SERVICE),
]
