"""Create orders and the audit trail."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

SEARCH_VECTOR_SQL = """to_tsvector('simple', regexp_replace(
    coalesce(address ->> 'recipientName', '') || ' ' ||
    coalesce(address ->> 'postcode', '') || ' ' ||
    replace(coalesce(address ->> 'postcode', ''), ' ', '') || ' ' ||
    coalesce(tracking_ref, '') || ' ' ||
    replace(coalesce(tracking_ref, ''), ' ', ''),
    '[[:punct:]]', ' ', 'g'))"""


def upgrade() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(start=10001), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("project_name", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("kit_option", sa.Text(), nullable=False),
        sa.Column("kit", postgresql.JSONB(), nullable=False),
        sa.Column("kit_cable_count", sa.Integer(), nullable=False),
        sa.Column("kit_pence", sa.BigInteger(), nullable=False),
        sa.Column("total_pence", sa.BigInteger(), nullable=False),
        sa.Column("address", postgresql.JSONB(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("payment_url", sa.Text(), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("tracking_ref", sa.Text(), nullable=True),
        sa.Column("charge_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refund_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(SEARCH_VECTOR_SQL, persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_orders_user_id"),
        sa.PrimaryKeyConstraint("id", name="pk_orders"),
        sa.UniqueConstraint("number", name="uq_orders_number"),
        sa.UniqueConstraint("user_id", "idempotency_key", name="uq_orders_user_id_idempotency_key"),
    )
    op.create_index("ix_orders_search_vector", "orders", ["search_vector"], postgresql_using="gin")
    op.create_index("ix_orders_status_number", "orders", ["status", "number"])
    op.create_index(
        "ix_orders_unsettled_refund",
        "orders",
        ["refund_started_at"],
        postgresql_where=sa.text("refund_started_at IS NOT NULL AND refunded_at IS NULL"),
    )
    op.create_index("ix_orders_user_id_number", "orders", ["user_id", "number"])
    op.create_index(
        "uq_orders_pending_project",
        "orders",
        ["user_id", "project_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("sku", sa.Text(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("actor_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name="fk_audit_entries_actor_id"),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name="fk_audit_entries_order_id"),
        sa.PrimaryKeyConstraint("id", name="pk_audit_entries"),
    )
    op.create_index("ix_audit_entries_order_id", "audit_entries", ["order_id"])
    op.create_index("ix_audit_entries_sku", "audit_entries", ["sku"])


def downgrade() -> None:
    op.drop_table("audit_entries")
    op.drop_table("orders")
