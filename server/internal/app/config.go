package app

import (
	"fmt"
	"log/slog"
	"net/netip"

	"hasp/server/internal/mail"
)

const minJWTSecretBytes = 32

// DatabaseConfig is the part of Config that every command needs.
type DatabaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the server's settings, which come from environment variables.
type Config struct {
	DatabaseConfig
	JWTSecret     string     `env:"JWT_SECRET,notEmpty"`
	ListenAddress string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// MediaDirectory holds the uploaded images. Replicas must share it.
	MediaDirectory string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	// TrustedProxies lists the CIDR prefixes of the reverse proxies that set X-Forwarded-For.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// PublicURL is the server address that users enter in the app.
	PublicURL string          `env:"PUBLIC_URL"`
	RedisURL  string          `env:"REDIS_URL"`
	SMTP      mail.SMTPConfig `envPrefix:"SMTP_"`
}

func validateConfig(config Config) error {
	if len(config.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	for _, prefix := range config.TrustedProxies {
		if _, err := netip.ParsePrefix(prefix); err != nil {
			return fmt.Errorf("TRUSTED_PROXIES: %w", err)
		}
	}
	return nil
}
