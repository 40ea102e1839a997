from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.sync import commit_mutation, get_error_codes, push_mutations


def test_note_names_its_author(mechanic_client, note):
    assert note.member_id == mechanic_client.member_id


def test_author_edits_note(mechanic_client, note):
    mutation = build_mutation("note.update", note.id, body="Tyres replaced")

    assert commit_mutation(mechanic_client, mutation).body == "Tyres replaced"


def test_author_restores_deleted_note(mechanic_client, note):
    commit_mutation(mechanic_client, build_mutation("note.delete", note.id))

    note = commit_mutation(mechanic_client, build_mutation("note.restore", note.id))

    assert note.deleted_at is None


def test_admin_deletes_any_note(admin_client, note):
    note = commit_mutation(admin_client, build_mutation("note.delete", note.id))

    assert note.deleted_at == START_TIME


def test_front_desk_cannot_change_another_members_note(front_desk_client, note):
    mutations = [
        build_mutation("note.update", note.id, body="Changed"),
        build_mutation("note.delete", note.id),
        build_mutation("note.restore", note.id),
    ]

    response = push_mutations(front_desk_client, mutations)

    assert get_error_codes(response) == ["forbidden"] * 3
