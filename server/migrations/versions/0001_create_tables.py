"""Create the tables, and the organisation's single row."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# `unaccent` is only STABLE, and a generated column needs an IMMUTABLE function.
CREATE_FOLD_TEXT = """
CREATE FUNCTION fold_text(text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent', $1))
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute(CREATE_FOLD_TEXT)
    op.create_table(
        "employees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("badge_no", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("department", sa.Text(), server_default="", nullable=False),
        sa.Column("department_key", sa.Text(), server_default="", nullable=False),
        sa.Column("face_consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("media_erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(name, '') || ' ' || coalesce(badge_no, '') || ' ' || coalesce(department, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "active_toggled_at",
            postgresql.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.CheckConstraint(
            "deleted_at IS NOT NULL OR (badge_no IS NOT NULL AND name IS NOT NULL)",
            name=op.f("ck_employees_identified_until_deleted"),
        ),
        sa.CheckConstraint(
            "deleted_at IS NULL OR (num_nonnulls(badge_no, name, face_consent_at) = 0 AND NOT active)",
            name=op.f("ck_employees_anonymous_once_deleted"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employees")),
        sa.UniqueConstraint("badge_no", name=op.f("uq_employees_badge_no")),
    )
    op.create_index(
        "ix_employees_active_department",
        "employees",
        ["department_key", "department"],
        unique=False,
        postgresql_where=sa.text("active"),
    )
    op.create_index(op.f("ix_employees_change_txid"), "employees", ["change_txid"], unique=False)
    op.create_index(
        op.f("ix_employees_department_key"), "employees", ["department_key"], unique=False
    )
    op.create_index(
        "ix_employees_media_not_erased",
        "employees",
        ["id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND media_erased_at IS NULL"),
    )
    op.create_index("ix_employees_search_text", "employees", ["search_text", "id"], unique=False)
    op.create_index(
        "ix_employees_search_trigrams",
        "employees",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sizes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lifespan_days", sa.Integer(), nullable=False),
        sa.Column("requires_return", sa.Boolean(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "head",
                "eyes",
                "ears",
                "breathing",
                "hands",
                "body",
                "feet",
                "fall",
                "other",
                name="itemcategory",
            ),
            server_default="other",
            nullable=False,
        ),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.Column("certificate_expires_on", sa.Date(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(name, '') || ' ' || coalesce(sku, '') || ' ' || coalesce(certificate_number, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "active_toggled_at",
            postgresql.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.CheckConstraint("cardinality(sizes) > 0", name=op.f("ck_items_sizes_not_empty")),
        sa.CheckConstraint("lifespan_days > 0", name=op.f("ck_items_lifespan_days_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint("sku", name=op.f("uq_items_sku")),
    )
    op.create_index(op.f("ix_items_change_txid"), "items", ["change_txid"], unique=False)
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("operator", "admin", name="operatorrole"), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("language", sa.Enum("en", "es", "pt-BR", name="language"), nullable=True),
        sa.Column(
            "daily_email_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(name, '') || ' ' || coalesce(email, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_operators_email_is_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
    )
    op.create_table(
        "organisation",
        sa.Column("id", sa.Integer(), server_default="1", autoincrement=False, nullable=False),
        sa.Column(
            "server_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("name", sa.Text(), server_default="Kitpoint", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", "pt-BR", name="language"),
            server_default="en",
            nullable=False,
        ),
        sa.Column(
            "declaration_text",
            sa.Text(),
            server_default=(
                "I received the equipment listed above in good condition and was shown how to"
                " use it. I will wear it as instructed, look after it, and report any damage "
                "or loss."
            ),
            nullable=False,
        ),
        sa.Column(
            "return_declaration_text",
            sa.Text(),
            server_default=(
                "I confirm that the equipment listed above and its condition are correct."
            ),
            nullable=False,
        ),
        sa.Column(
            "consent_text",
            sa.Text(),
            server_default=(
                "I agree that my employer stores my photo and a face template, only to "
                "identify me when I collect or return protective equipment. This is "
                "voluntary: I can get my equipment without it. I can withdraw this consent at"
                " any time, and my photo and template are then erased."
            ),
            nullable=False,
        ),
        sa.Column(
            "face_matching_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.CheckConstraint("id = 1", name=op.f("ck_organisation_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisation")),
    )
    op.create_table(
        "overview_days",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("day", "time_zone", name=op.f("pk_overview_days")),
    )
    op.create_table(
        "overview_flagged_assignments",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "flag",
            sa.Enum("overdue", "due_soon", "outstanding", name="assignmentflag"),
            nullable=False,
        ),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_overview_flagged_assignments")),
    )
    op.create_index(
        op.f("ix_overview_flagged_assignments_employee_id"),
        "overview_flagged_assignments",
        ["employee_id"],
        unique=False,
    )
    op.create_index(
        "ix_overview_flagged_assignments_flag",
        "overview_flagged_assignments",
        ["flag", "due_at", "assignment_id"],
        unique=False,
    )
    op.create_table(
        "overview_invalidations",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_overview_invalidations")),
    )
    op.create_table(
        "overview_kit_gaps",
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("department_key", sa.Text(), nullable=False),
        sa.Column("required_qty", sa.Integer(), nullable=False),
        sa.Column("held_qty", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("employee_id", "item_id", name=op.f("pk_overview_kit_gaps")),
    )
    op.create_index(
        op.f("ix_overview_kit_gaps_department_key_employee_id"),
        "overview_kit_gaps",
        ["department_key", "employee_id"],
        unique=False,
    )
    op.create_table(
        "points",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(name, '') || ' ' || coalesce(code, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "active_toggled_at",
            postgresql.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_points_coordinates_are_paired")
        ),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_points_lat_range")),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name=op.f("ck_points_lng_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points")),
        sa.UniqueConstraint("code", name=op.f("uq_points_code")),
    )
    op.create_table(
        "requirement_tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requirement_tombstones")),
    )
    op.create_index(
        op.f("ix_requirement_tombstones_change_txid"),
        "requirement_tombstones",
        ["change_txid"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["operators.id"], name=op.f("fk_audit_entries_actor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_actor_id"), "audit_entries", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_index(
        "ix_audit_entries_subject_type",
        "audit_entries",
        [sa.literal_column("split_part(action, '.', 1)"), "id"],
        unique=False,
    )
    op.create_table(
        "daily_email_runs",
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_daily_email_runs_operator_id")
        ),
        sa.PrimaryKeyConstraint("operator_id", name=op.f("pk_daily_email_runs")),
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Enum("open", "done", name="deletionrequeststatus"), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)",
            name=op.f("ck_deletion_requests_done_has_time"),
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_deletion_requests_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["operators.id"], name=op.f("fk_deletion_requests_recorded_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("employee_id", name=op.f("uq_deletion_requests_employee_id")),
    )
    op.create_index(
        "ix_deletion_requests_status",
        "deletion_requests",
        ["status", "requested_at", "id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("install_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "revoked", name="devicestatus"),
            nullable=False,
        ),
        sa.Column("requested_by_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("unbind_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(name, '') || ' ' || coalesce(install_id, ''))", persisted=True
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "pending_count >= 0", name=op.f("ck_devices_pending_count_not_negative")
        ),
        sa.ForeignKeyConstraint(["point_id"], ["points.id"], name=op.f("fk_devices_point_id")),
        sa.ForeignKeyConstraint(
            ["requested_by_id"], ["operators.id"], name=op.f("fk_devices_requested_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_devices_token_hash")),
    )
    op.create_index(op.f("ix_devices_point_id"), "devices", ["point_id"], unique=False)
    op.create_table(
        "face_consents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("consent_text", sa.Text(), nullable=False),
        sa.Column("signature_png", sa.LargeBinary(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_face_consents_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["operators.id"], name=op.f("fk_face_consents_recorded_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_face_consents")),
    )
    op.create_index(
        op.f("ix_face_consents_employee_id"), "face_consents", ["employee_id"], unique=False
    )
    op.create_index(
        "uq_face_consents_current",
        "face_consents",
        ["employee_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "face_template_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "version", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_face_template_changes_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_face_template_changes")),
    )
    op.create_table(
        "face_templates",
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column("embedding", sa.LargeBinary(), nullable=False),
        sa.Column("reference_jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_face_templates_employee_id")
        ),
        sa.PrimaryKeyConstraint("employee_id", name=op.f("pk_face_templates")),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_operator_sessions_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sessions")),
    )
    op.create_index(
        op.f("ix_operator_sessions_operator_id"), "operator_sessions", ["operator_id"], unique=False
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_passkey_challenges_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
        sa.UniqueConstraint("challenge", name=op.f("uq_passkey_challenges_challenge")),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("credential_data", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_passkeys_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_operator_id"), "passkeys", ["operator_id"], unique=False)
    op.create_table(
        "requirements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department", sa.Text(), nullable=False),
        sa.Column("department_key", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.CheckConstraint("qty BETWEEN 1 AND 10", name=op.f("ck_requirements_qty_within_limit")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_requirements_item_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requirements")),
        sa.UniqueConstraint(
            "department_key", "item_id", name=op.f("uq_requirements_department_key_item_id")
        ),
    )
    op.create_index(
        op.f("ix_requirements_change_txid"), "requirements", ["change_txid"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_sign_in_codes_operator_id")
        ),
        sa.PrimaryKeyConstraint("operator_id", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "stock",
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("qty", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.Column("minimum_qty", sa.Integer(), nullable=True),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.CheckConstraint("minimum_qty >= 0", name=op.f("ck_stock_minimum_qty_not_negative")),
        sa.CheckConstraint("qty >= 0", name=op.f("ck_stock_qty_not_negative")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_item_id")),
        sa.ForeignKeyConstraint(["point_id"], ["points.id"], name=op.f("fk_stock_point_id")),
        sa.PrimaryKeyConstraint("point_id", "item_id", "size", name=op.f("pk_stock")),
    )
    op.create_index(op.f("ix_stock_change_txid"), "stock", ["change_txid"], unique=False)
    op.create_table(
        "movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("issue", "return", "exchange", name="movementtype"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("applied", "rejected", "dismissed", "reversed", name="movementstatus"),
            nullable=False,
        ),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("sender_device_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("ident_method", sa.Enum("face", "manual", name="identmethod"), nullable=False),
        sa.Column("face_score", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_offset_ms", sa.BigInteger(), nullable=False),
        sa.Column("handed_over_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("declaration", sa.Text(), nullable=True),
        sa.Column("content_hash", sa.LargeBinary(), nullable=True),
        sa.Column("rejection_code", sa.Text(), nullable=True),
        sa.Column(
            "rejection_details",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolution_reason", sa.Text(), nullable=True),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.CheckConstraint(
            "(rejection_code IS NOT NULL) = (status IN ('rejected', 'dismissed'))",
            name=op.f("ck_movements_rejection_code_matches_status"),
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_movements_coordinates_paired")
        ),
        sa.CheckConstraint(
            "handed_over_at <= received_at", name=op.f("ck_movements_handed_over_before_received")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["operators.id"], name=op.f("fk_movements_resolved_by")
        ),
        sa.ForeignKeyConstraint(
            ["sender_device_id"], ["devices.id"], name=op.f("fk_movements_sender_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["operators.id"], name=op.f("fk_movements_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_movements")),
    )
    op.create_index(op.f("ix_movements_change_txid"), "movements", ["change_txid"], unique=False)
    op.create_index("ix_movements_device", "movements", ["device_id", "id"], unique=False)
    op.create_index(
        "ix_movements_employee", "movements", ["employee_id", "handed_over_at", "id"], unique=False
    )
    op.create_index("ix_movements_handed_over", "movements", ["handed_over_at", "id"], unique=False)
    op.create_index(
        "ix_movements_not_applied",
        "movements",
        ["status", "handed_over_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'applied'"),
    )
    op.create_index(
        "ix_movements_other_sender",
        "movements",
        ["sender_device_id", "id"],
        unique=False,
        postgresql_where=sa.text("sender_device_id <> device_id"),
    )
    op.create_index(
        "ix_movements_point", "movements", ["point_id", "handed_over_at", "id"], unique=False
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("issued_qty", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "returned",
                "exchanged",
                "lost",
                "closed",
                "reversed",
                name="assignmentstatus",
            ),
            nullable=False,
        ),
        sa.Column("closed_by_movement_id", sa.Uuid(), nullable=True),
        sa.Column("change_txid", sa.BigInteger(), server_default=sa.text("0"), nullable=False),
        sa.CheckConstraint(
            "(status = 'active') = (qty > 0)", name=op.f("ck_assignments_active_while_held")
        ),
        sa.CheckConstraint(
            "qty BETWEEN 0 AND issued_qty", name=op.f("ck_assignments_qty_within_issued_qty")
        ),
        sa.ForeignKeyConstraint(
            ["closed_by_movement_id"],
            ["movements.id"],
            name=op.f("fk_assignments_closed_by_movement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_assignments_employee_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_assignments_item_id")),
        sa.ForeignKeyConstraint(["point_id"], ["points.id"], name=op.f("fk_assignments_point_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(
        "ix_assignments_active_employee",
        "assignments",
        ["employee_id", "item_id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_assignments_active_id",
        "assignments",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_assignments_change_txid"), "assignments", ["change_txid"], unique=False
    )
    op.create_index(
        "ix_assignments_employee_item",
        "assignments",
        ["employee_id", "item_id", "issued_at"],
        unique=False,
    )
    op.create_index(
        "ix_assignments_issued_at",
        "assignments",
        ["issued_at", "id"],
        unique=False,
        postgresql_include=["issued_qty", "point_id", "status"],
    )
    op.create_table(
        "movement_lines",
        sa.Column("movement_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("direction", sa.Enum("out", "in", name="linedirection"), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "condition", sa.Enum("good", "damaged", "lost", name="returncondition"), nullable=True
        ),
        sa.Column(
            "reason",
            sa.Enum("size", "worn", "damage", "expired", "lost", name="exchangereason"),
            nullable=True,
        ),
        sa.Column("item_name", sa.Text(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(direction = 'in') = (assignment_id IS NOT NULL)",
            name=op.f("ck_movement_lines_in_line_has_assignment"),
        ),
        sa.CheckConstraint("qty BETWEEN 1 AND 10", name=op.f("ck_movement_lines_qty_within_limit")),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_movement_lines_movement_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", "id", name=op.f("pk_movement_lines")),
    )
    op.create_index(
        "ix_movement_lines_item", "movement_lines", ["item_id", "movement_id"], unique=False
    )
    op.create_table(
        "movement_media",
        sa.Column("movement_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Enum("signature", "photo", name="mediakind"), nullable=False),
        sa.Column("line_id", sa.Uuid(), nullable=True),
        sa.Column("content_type", sa.Text(), nullable=True),
        sa.Column("sha256", sa.LargeBinary(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("waived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(uploaded_at IS NULL) = (sha256 IS NULL)",
            name=op.f("ck_movement_media_uploaded_has_hash"),
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_movement_media_movement_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", "id", name=op.f("pk_movement_media")),
    )
    op.create_index(
        "ix_movement_media_awaited",
        "movement_media",
        ["movement_id"],
        unique=False,
        postgresql_where=sa.text("uploaded_at IS NULL AND waived_at IS NULL"),
    )
    op.create_table(
        "stock_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "entry_type",
            sa.Enum(
                "movement",
                "goods_receipt",
                "count",
                "transfer",
                "write_off",
                "reversal",
                name="stockentrytype",
            ),
            nullable=False,
        ),
        sa.Column("point_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("qty_change", sa.BigInteger(), nullable=False),
        sa.Column("qty_after", sa.BigInteger(), nullable=False),
        sa.Column("counterpart_point_id", sa.Uuid(), nullable=True),
        sa.Column("movement_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(movement_id IS NOT NULL) = (entry_type IN ('movement', 'reversal'))",
            name=op.f("ck_stock_entries_movement_matches_entry_type"),
        ),
        sa.CheckConstraint("qty_after >= 0", name=op.f("ck_stock_entries_qty_after_not_negative")),
        sa.ForeignKeyConstraint(
            ["counterpart_point_id"],
            ["points.id"],
            name=op.f("fk_stock_entries_counterpart_point_id"),
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_stock_entries_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_stock_entries_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["point_id", "item_id", "size"],
            ["stock.point_id", "stock.item_id", "stock.size"],
            name=op.f("fk_stock_entries_point_id_item_id_size"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_entries")),
    )
    op.create_index(
        op.f("ix_stock_entries_movement_id"), "stock_entries", ["movement_id"], unique=False
    )
    op.create_index("ix_stock_entries_point", "stock_entries", ["point_id", "id"], unique=False)
    op.create_index(
        "ix_stock_entries_stock",
        "stock_entries",
        ["point_id", "item_id", "size", "id"],
        unique=False,
    )
    op.create_index(
        "uq_stock_entries_request",
        "stock_entries",
        ["request_id", "point_id"],
        unique=True,
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_table(
        "assignment_closures",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column(
            "cause",
            sa.Enum(
                "handed_in", "consumable_replaced", "administrator", "erasure", name="closurecause"
            ),
            nullable=False,
        ),
        sa.Column("movement_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_assignment_closures_qty_positive")),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_assignment_closures_assignment_id")
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_assignment_closures_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_assignment_closures_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignment_closures")),
    )
    op.create_index(
        op.f("ix_assignment_closures_assignment_id"),
        "assignment_closures",
        ["assignment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignment_closures_movement_id"),
        "assignment_closures",
        ["movement_id"],
        unique=False,
    )
    op.execute("INSERT INTO organisation DEFAULT VALUES")


def downgrade() -> None:
    op.drop_table("assignment_closures")
    op.drop_table("stock_entries")
    op.drop_table("movement_media")
    op.drop_table("movement_lines")
    op.drop_table("assignments")
    op.drop_table("movements")
    op.drop_table("stock")
    op.drop_table("sign_in_codes")
    op.drop_table("requirements")
    op.drop_table("passkeys")
    op.drop_table("passkey_challenges")
    op.drop_table("operator_sessions")
    op.drop_table("face_templates")
    op.drop_table("face_template_changes")
    op.drop_table("face_consents")
    op.drop_table("devices")
    op.drop_table("deletion_requests")
    op.drop_table("daily_email_runs")
    op.drop_table("audit_entries")
    op.drop_table("requirement_tombstones")
    op.drop_table("points")
    op.drop_table("overview_kit_gaps")
    op.drop_table("overview_invalidations")
    op.drop_table("overview_flagged_assignments")
    op.drop_table("overview_days")
    op.drop_table("organisation")
    op.drop_table("operators")
    op.drop_table("items")
    op.drop_table("employees")
    op.execute("DROP TYPE assignmentflag")
    op.execute("DROP TYPE assignmentstatus")
    op.execute("DROP TYPE closurecause")
    op.execute("DROP TYPE deletionrequeststatus")
    op.execute("DROP TYPE devicestatus")
    op.execute("DROP TYPE exchangereason")
    op.execute("DROP TYPE identmethod")
    op.execute("DROP TYPE itemcategory")
    op.execute("DROP TYPE language")
    op.execute("DROP TYPE linedirection")
    op.execute("DROP TYPE mediakind")
    op.execute("DROP TYPE movementstatus")
    op.execute("DROP TYPE movementtype")
    op.execute("DROP TYPE operatorrole")
    op.execute("DROP TYPE returncondition")
    op.execute("DROP TYPE stockentrytype")
    op.execute("DROP FUNCTION fold_text")
