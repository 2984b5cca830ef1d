<resources>
    <dimen name="ring_halo_size">132dp</dimen>
    <dimen name="ring_halo_inset">15dp</dimen>
    <dimen name="ring_sun_size">72dp</dimen>
    <dimen name="ring_sun_padding">20dp</dimen>
</resources>
