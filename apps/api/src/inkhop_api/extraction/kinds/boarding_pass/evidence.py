"""The evidence that a photo shows a boarding pass."""

EVIDENCE_WEIGHTS = {
    "prior": -3.5,
    "boarding_pass.headings": 4.5,
    "boarding_pass.flight": 3.0,
    "boarding_pass.boarding": 2.5,
    "boarding_pass.seat": 2.0,
    "boarding_pass.gate": 2.0,
}
